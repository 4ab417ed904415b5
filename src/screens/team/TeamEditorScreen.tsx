import type { ReactElement } from 'react';

import { SubmitButton } from '../../components/forms/SubmitButton.tsx';
import { Screen } from '../../components/Screen.tsx';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppDispatch, useAppSelector } from '../../store/core/hooks.ts';
import { selectTeam } from '../../store/core/sessionSelectors.ts';
import { updateTeam } from '../../store/session/teamThunks.ts';
import { TeamFields, useTeamForm } from './TeamFields.tsx';

export function TeamEditorScreen({ navigation }: ScreenProps<'TeamEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const team = useAppSelector(selectTeam);
  const form = useTeamForm(team);
  const footer = (
    <SubmitButton
      form={form}
      label={t('common:save')}
      onSubmit={(values) => dispatch(updateTeam(values)).then(navigation.goBack)}
    />
  );
  return (
    <Screen footer={footer}>
      <TeamFields form={form} currencyHint={t('accounts:team.currencyChangeHint')} />
    </Screen>
  );
}
