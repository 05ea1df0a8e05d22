import type { IdentityBadge } from '@daylit/domain/catalog/identityBadges';
import type { ComponentProps } from 'react';
import { Chip } from './Chip';

type BadgeChipProps = Omit<ComponentProps<typeof Chip>, 'label' | 'icon'> & {
  badge: IdentityBadge;
};

export function BadgeChip({ badge, ...chipProps }: BadgeChipProps) {
  return <Chip label={badge.label} icon={badge.icon} {...chipProps} />;
}
