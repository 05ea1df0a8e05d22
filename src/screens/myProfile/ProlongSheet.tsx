import { isTransientRefusal } from '@daylit/domain/contract/callableErrors';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import {
  getExtensionFields,
  getPhotoExpiry,
  getRecoveryFields,
} from '@daylit/domain/photos/photoLife';
import { formatPhotoDate, formatPhotoDuration } from '@daylit/domain/photos/photoText';
import type { RefusalData } from '@daylit/domain/refusal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, getToneColor, type Tone } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Glow } from '../../components/Glow';
import { IconDisc } from '../../components/IconDisc';
import { Panel } from '../../components/Panel';
import { Photo } from '../../components/Photo';
import { Sheet } from '../../components/Sheet';
import { radii, spacing } from '../../config/theme';
import { useOwnPhotos, type OwnPhoto } from '../../hooks/photos/useOwnImages';
import { useOpenStore } from '../../hooks/plus/useOpenStore';
import { useAccountDocument } from '../../hooks/useAccount';
import { useOperation } from '../../hooks/useOperation';
import { useToast } from '../../hooks/useToast';
import { POWER_UP_COPY } from '../powerUpStore/powerUpCopy';

const VARIANTS = {
  extendPhoto: {
    powerUp: 'extensions',
    title: 'Extend this photo',
    text: `Keep it for ${formatPhotoDuration(PHOTO_LIMITS.extensionMs)} more.`,
    expiryLabel: 'Expires',
  },
  recoverPhoto: {
    powerUp: 'recovers',
    title: 'Recover this photo',
    text: `Bring it back for ${formatPhotoDuration(PHOTO_LIMITS.recoveredLifetimeMs)}.`,
    expiryLabel: 'Expired',
  },
} as const;

export type ProlongRequest = { operation: keyof typeof VARIANTS; photo: OwnPhoto };

type ProlongSheetProps = ProlongRequest & { visible: boolean; onClose: () => void };

export function ProlongSheet({ operation, photo, visible, onClose }: ProlongSheetProps) {
  const { powerUp, title, text, expiryLabel } = VARIANTS[operation];
  const credit = POWER_UP_COPY[powerUp];
  const showToast = useToast();
  const openStore = useOpenStore();
  const { livePhotos, now } = useOwnPhotos();
  const creditCount = useAccountDocument('balance')?.[powerUp] ?? 0;
  const { runOperation, isPending } = useOperation(operation);
  const [refusal, setRefusal] = useState<RefusalData | null>(null);

  const isRecovery = operation === 'recoverPhoto';
  const { expiresAt } = isRecovery ? getRecoveryFields(now) : getExtensionFields(photo);
  const otherPhotoCount = livePhotos.filter(({ id }) => id !== photo.id).length;
  const isAtLimit = otherPhotoCount >= PHOTO_LIMITS.maxFreshPhotos;
  // An unanswered request may already have spent the last credit, and repeating it is free.
  const isUnanswered = isPending || (refusal !== null && isTransientRefusal(refusal));

  function closeSheet() {
    setRefusal(null);
    onClose();
  }

  async function prolongPhoto() {
    setRefusal(null);
    const outcome = await runOperation({ photoId: photo.id });
    if (!outcome.ok) return setRefusal(outcome.refusal);
    showToast(
      `It stays on your profile until ${formatPhotoDate(outcome.result.expiresAt)}.`,
      'success',
    );
    onClose();
  }

  const action =
    creditCount > 0 || isUnanswered
      ? { label: `Use 1 ${credit.unit}`, onPress: () => void prolongPhoto() }
      : {
          label: `Get ${credit.title.toLowerCase()}`,
          onPress: () => openStore(powerUp, () => void prolongPhoto()),
        };
  const footer = (
    <>
      {isAtLimit && <Banner text={describeRefusal({ code: 'freshPhotoLimit' })} />}
      {refusal && !isAtLimit && <Banner tone="error" text={describeRefusal(refusal)} />}
      <Button {...action} busy={isPending} disabled={isAtLimit} />
    </>
  );

  return (
    <Sheet visible={visible} onClose={closeSheet} title={title} footer={footer}>
      <View style={styles.hero}>
        <Glow color={getToneColor(credit.tone)} intensity={0.6} spread={spacing.xxl} />
        <Photo image={photo} size="thumbnail" style={styles.photo} />
        <View style={styles.icon}>
          <IconDisc icon={credit.icon} tone={credit.tone} size={40} glow />
        </View>
      </View>
      <AppText tone="secondary" align="center">
        {text} It will still show its true age, and you can do this once per photo.
      </AppText>
      <Panel style={styles.summary}>
        <SummaryRow label={expiryLabel} value={formatPhotoDate(getPhotoExpiry(photo))} />
        <SummaryRow label="New date" value={formatPhotoDate(expiresAt)} tone={credit.tone} />
        <SummaryRow label={`Your ${credit.title.toLowerCase()}`} value={String(creditCount)} />
      </Panel>
    </Sheet>
  );
}

type SummaryRowProps = { label: string; value: string; tone?: Tone };

function SummaryRow({ label, value, tone }: SummaryRowProps) {
  return (
    <View style={styles.summaryRow}>
      <AppText tone="secondary">{label}</AppText>
      <AppText variant="bodyStrong" tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  summaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  hero: { alignSelf: 'center', marginVertical: spacing.md },
  photo: { width: 78, height: 104, borderRadius: radii.photo },
  icon: { position: 'absolute', right: -spacing.xl, bottom: -spacing.sm },
});
