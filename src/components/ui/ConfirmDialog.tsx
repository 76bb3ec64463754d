import type { ReactNode } from "react";
import { useWording } from "@/hooks/wording";
import { FailureBanner } from "./Banner";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

export interface ConfirmDialogProps {
  title: string;
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  error?: unknown;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

/** Asks before something that is hard to take back. */
export function ConfirmDialog({
  title,
  consequence,
  confirmLabel,
  cancelLabel,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useWording();
  const actions = (
    <>
      <FailureBanner error={error} />
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Text tone="quiet">{consequence}</Text>
      {children}
    </Dialog>
  );
}
