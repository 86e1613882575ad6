import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { submitting, type Form } from '@/lib/hooks/use-form';
import type { Confirmation } from '@/lib/stores/overlay-store';
import { shadows } from '@/lib/theme/tokens';
import { Button } from '../Button';
import { Entrance } from '../Entrance';
import { FormProblem, SubmitContext } from '../form/Submit';
import { Heading, Text } from '../Text';
import { Overlay } from './Overlay';

interface Props<Input extends FieldValues, Output>
  extends PropsWithChildren, Omit<Confirmation, 'onConfirm' | 'message'> {
  message?: string;
  /** The form of the fields among its children. */
  form: Form<Input, Output>;
  /** The dialog closes when this succeeds, and otherwise shows why not. */
  onConfirm: (values: Output) => unknown;
  onClose: () => void;
}

export function Dialog<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactNode {
  const { title, message, form, onConfirm, onClose, children } = props;
  const { isSubmitting } = form.formState;
  const dismiss = (): void => (isSubmitting ? undefined : onClose());
  const confirm = submitting(form, async (values) => {
    await onConfirm(values);
    onClose();
  });

  return (
    <Overlay label={title} place="center" onClose={dismiss} lightDismiss={!children}>
      <Entrance
        effect="grow"
        style={{ width: '100%', maxWidth: 428, maxHeight: '100%', padding: 24 }}
      >
        <View
          style={shadows.dialog}
          className="shrink rounded-[18px] border border-hairline bg-card"
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 16, padding: 20 }}
          >
            <View className="gap-1.5">
              <Heading variant="heading">{title}</Heading>
              {message && <Text tone="muted">{message}</Text>}
            </View>
            <SubmitContext value={confirm}>{children}</SubmitContext>
            <FormProblem form={form} quiet />
            <View className="flex-row flex-wrap gap-2">
              <Button
                look="outline"
                label={props.cancelLabel ?? 'Cancel'}
                onPress={dismiss}
                className="grow"
              />
              <Button
                look={props.destructive ? 'destructive' : 'primary'}
                label={props.confirmLabel}
                needsServer={props.needsServer ?? true}
                onPress={confirm}
                className="grow"
              />
            </View>
          </ScrollView>
        </View>
      </Entrance>
    </Overlay>
  );
}
