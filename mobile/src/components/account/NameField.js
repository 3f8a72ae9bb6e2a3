import { MAX_NAME_LENGTH } from '@perron/rules/accounts';
import { useTranslation } from 'react-i18next';
import FormField from './FormField';

export default function NameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('person.name')}
      hint={t('person.nameHint')}
      invalidMessage={t('person.nameInvalid')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
