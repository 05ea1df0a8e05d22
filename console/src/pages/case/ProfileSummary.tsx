import { getIdentityBadges } from '@daylit/domain/catalog/identityBadges';
import type { EvidenceProfile } from '@daylit/domain/model/safety';
import { GENDER_LABELS } from '@daylit/domain/profile/genderLabels';

type ProfileSummaryProps = { profile: EvidenceProfile | null };

export function ProfileSummary({ profile }: ProfileSummaryProps) {
  if (!profile) {
    return <p className="secondary">The profile was hidden from the reporter, or deleted.</p>;
  }
  return (
    <>
      <div className="cluster">
        <strong>
          {GENDER_LABELS[profile.gender]}, {profile.age}
        </strong>
        {getIdentityBadges(profile.badgeIds).map(({ id, label }) => (
          <span key={id} className="tag" data-tone="neutral">
            {label}
          </span>
        ))}
      </div>
      <p className="secondary typed-text">{profile.bio || <em>No bio</em>}</p>
    </>
  );
}
