import { reportFormSchema } from '@daylit/domain/contract/safety';
import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import { REPORT_REASONS, type ReportReason } from '@daylit/domain/model/safety';
import { REASON_TEXTS } from '@daylit/domain/safety/reportReasons';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useSubmitReport } from '../../hooks/safety/useReportSubmission';
import { useConfirm } from '../../hooks/useConfirm';
import { REASON_ICONS } from './reasonIcons';

type ReportSheetProps = {
  visible: boolean;
  onClose: () => void;
  userId: string;
  name: string;
  /** Called after `onClose`, once the member has been removed from every list. */
  onReported?: () => void;
};

export function ReportSheet({ visible, onClose, userId, name, onReported }: ReportSheetProps) {
  const submitReport = useSubmitReport();
  const confirm = useConfirm();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [text, setText] = useState('');
  const form = reportFormSchema.safeParse({ reason, text });

  function closeSheet() {
    setReason(null);
    setText('');
    onClose();
  }

  async function requestClose() {
    const canClose =
      text.trim() === '' ||
      (await confirm({
        title: 'Discard this report?',
        message: 'It hasn’t been sent.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep writing',
        destructive: true,
      }));
    if (canClose) closeSheet();
  }

  function sendReport() {
    if (!form.success) return;
    submitReport({ userId, name, ...form.data });
    closeSheet();
    onReported?.();
  }

  return (
    <Sheet
      visible={visible}
      onClose={() => void requestClose()}
      title={`Report ${name}`}
      subtitle={reason ? undefined : 'What’s wrong? We never say who reported.'}
      footer={
        reason && <Button label="Report and block" disabled={!form.success} onPress={sendReport} />
      }
    >
      {reason === null ? (
        <Panel divided>
          {REPORT_REASONS.map((option) => (
            <ListRow
              key={option}
              icon={REASON_ICONS[option]}
              title={REASON_TEXTS[option].label}
              subtitle={REASON_TEXTS[option].hint}
              onPress={() => setReason(option)}
            />
          ))}
        </Panel>
      ) : (
        <>
          <Panel divided>
            <ListRow
              icon={REASON_ICONS[reason]}
              iconTone="accent"
              title={REASON_TEXTS[reason].label}
              value="Change"
              onPress={() => setReason(null)}
            />
          </Panel>
          <TextField
            label="What happened? (optional)"
            placeholder="Anything that helps us understand"
            multiline
            value={text}
            onChangeText={setText}
            characterLimit={SAFETY_LIMITS.maxReportTextLength}
            hint="We attach their profile and your latest messages."
            error={form.error?.issues[0]?.message}
          />
          {reason === 'threats' && (
            <Banner
              tone="accent"
              icon="phone"
              text="If you’re in danger right now, call your local emergency number."
            />
          )}
        </>
      )}
    </Sheet>
  );
}
