import { riskLevel } from '@leafwall/core/advice/risk.js';
import { useTranslation } from 'react-i18next';
import StatusPill from '../../components/status/StatusPill';
import { riskTone } from './riskTone';

/** An unknown risk has no badge, so that it is never taken for a low one. */
export default function RiskBadge({ risk, trusted }) {
  const { t } = useTranslation();
  if (!risk || risk.index === null) return null;
  const { index } = risk;
  return (
    <StatusPill
      tone={riskTone(index, trusted)}
      label={t(`risk.badge.${riskLevel(index)}`, { index })}
    />
  );
}
