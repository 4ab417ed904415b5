import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen.tsx';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectTeam } from '../../store/core/sessionSelectors.ts';
import { updateTeam } from '../../store/session/teamThunks.ts';
import { TeamForm } from './TeamForm.tsx';

export function TeamEditorScreen({ navigation }: ScreenProps<'TeamEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const team = useAppSelector(selectTeam);
  return (
    <Screen>
      <TeamForm
        team={team}
        submitLabel={t('common:save')}
        onSubmit={(values) => dispatch(updateTeam(values)).then(navigation.goBack)}
      />
    </Screen>
  );
}
