import type { ProposalStatus } from '@latvus/domain/records/proposal.ts';

import type { IconName } from '../Icon.tsx';
import type { Tone } from '../../theme/theme.ts';

export const PROPOSAL_APPEARANCE: Record<ProposalStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'amber', icon: 'file-edit-outline' },
  sent: { tone: 'information', icon: 'send-outline' },
  accepted: { tone: 'green', icon: 'handshake-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
};
