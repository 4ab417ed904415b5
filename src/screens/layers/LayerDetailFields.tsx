import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { LayerFields, layerFieldsSchema } from '@latvus/domain/layers/layerImport.ts';
import { LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';

import { TextField } from '../../components/forms/TextField.tsx';
import { t } from '../../i18n/i18n.ts';

interface LayerDetailFieldsProps {
  control: Control<z.input<typeof layerFieldsSchema>, unknown, LayerFields>;
  isNameHidden?: boolean;
}

export function LayerDetailFields({ control, isNameHidden }: LayerDetailFieldsProps): ReactElement {
  const { hasHeights } = LAYER_KINDS[useWatch({ control, name: 'kind' })];
  return (
    <>
      {!isNameHidden && <TextField control={control} name="name" label={t('common:name')} />}
      <TextField
        control={control}
        name="acquiredAt"
        label={hasHeights ? t('layers:editor.scanDate') : t('layers:editor.optionalDate')}
        placeholder={t('common:datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        hint={hasHeights ? t('layers:editor.scanDateHint') : undefined}
      />
      <TextField
        control={control}
        name="attribution"
        label={t('layers:editor.attribution')}
        hint={t('layers:editor.attributionHint')}
      />
    </>
  );
}
