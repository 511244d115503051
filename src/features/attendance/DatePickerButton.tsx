import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '@/components/form/DateField';
import { IconButton } from '@/components/IconButton';

export function DatePickerButton(props: { value: string; onChange: (date: string) => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('common.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DatePickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
