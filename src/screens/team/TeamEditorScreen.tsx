import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen.tsx';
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
        submitLabel="Save"
        onSubmit={(values) => dispatch(updateTeam(values)).then(navigation.goBack)}
      />
    </Screen>
  );
}
