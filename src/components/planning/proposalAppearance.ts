import type { ProposalState } from '@latvus/domain/proposals/proposalTransitions.ts';

import type { IconName } from '../Icon.tsx';
import type { Tone } from '../../theme/theme.ts';

export const PROPOSAL_APPEARANCE: Record<ProposalState, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'amber', icon: 'file-edit-outline' },
  sent: { tone: 'information', icon: 'send-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
  accepted: { tone: 'green', icon: 'handshake-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
};
