import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/lib/theme/use-palette';
import { cx } from '@/lib/utils/cx';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** It stands on the page and not in a card, so it takes the card's colour. */
  onPage?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export const wellClasses = (outline: 'resting' | 'focused' | 'invalid', onPage = false): string =>
  cx(
    'flex-row items-center rounded-md border',
    onPage ? 'bg-card' : 'bg-page',
    {
      resting: 'border-outline',
      focused: 'border-brand web:ring-1 web:ring-brand',
      invalid: 'border-bad',
    }[outline],
  );

export function Input({
  invalid,
  onPage,
  before,
  after,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View className={wellClasses(invalid ? 'invalid' : focused ? 'focused' : 'resting', onPage)}>
      {before && <View className="-mr-1 pl-3.5">{before}</View>}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={usePalette().muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        // Safari zooms the page into any field whose text is under 16.
        className="min-h-11 min-w-0 flex-1 px-3.5 py-2.5 font-regular text-[16px] text-ink web:outline-none"
        {...props}
      />
      {after}
    </View>
  );
}
