import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { attempt } from '@/lib/hooks/use-action';
import {
  useOverlayStore,
  type Confirmation,
  type OptionSheet,
  type Toast,
} from '@/lib/stores/overlay-store';
import { shadows } from '@/lib/theme/tokens';
import { IconButton } from '../Button';
import { Entrance } from '../Entrance';
import { IconChip } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { Sheet, SheetChoice } from './Sheet';

const close = (overlay: 'toast' | 'sheet' | 'confirmation'): void =>
  useOverlayStore.setState({ [overlay]: null });

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const { title, body, icon, tone, onPress } = toast;
  useEffect(() => {
    const timer = setTimeout(close, tone === 'good' ? 2500 : 7000, 'toast');
    return () => clearTimeout(timer);
  }, [toast, tone]);

  function open(): void {
    close('toast');
    onPress?.();
  }

  return (
    // It leaves room for Back at its left.
    <View
      className="absolute inset-x-0 items-center pl-[68px] pr-3"
      style={{ top: useSafeAreaInsets().top + 8, pointerEvents: 'box-none' }}
    >
      <Entrance effect="grow" style={{ width: '100%', maxWidth: 420 }}>
        <View
          role="alert"
          style={shadows.floating}
          className="flex-row items-center rounded-lg border border-hairline bg-card"
        >
          <Tap onPress={open} className="flex-1 flex-row items-center gap-2.5 p-2.5">
            <IconChip icon={icon} tone={tone} size="small" />
            <View className="flex-1">
              <Text variant="label">{title}</Text>
              {body ? (
                <Text variant="meta" tone="muted" numberOfLines={2}>
                  {body}
                </Text>
              ) : null}
            </View>
          </Tap>
          <IconButton look="bare" icon="close" label="Dismiss" onPress={() => close('toast')} />
        </View>
      </Entrance>
    </View>
  );
}

// iOS can't present a picker or a dialog while another modal is still leaving.
const modalExitMs = 120;

function Options({ title, options }: OptionSheet): ReactNode {
  return (
    <Sheet title={title} onClose={() => close('sheet')}>
      {options.map((option, index) => (
        <SheetChoice
          key={index}
          {...option}
          onPress={() => {
            close('sheet');
            setTimeout(attempt, modalExitMs, option.onPress);
          }}
        />
      ))}
    </Sheet>
  );
}

function Question(confirmation: Confirmation): ReactNode {
  return <Dialog {...confirmation} form={useForm()} onClose={() => close('confirmation')} />;
}

/** Draws what `showToast`, `showOptions` and `askToConfirm` ask for. */
export function OverlayHost(): ReactNode {
  const { toast, sheet, confirmation } = useOverlayStore();
  return (
    <>
      {sheet && <Options {...sheet} />}
      {confirmation && <Question {...confirmation} />}
      {toast && <ToastCard toast={toast} />}
    </>
  );
}
