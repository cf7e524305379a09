import type { Member, Role } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Field, OptionList, useFieldErrorMessage } from '@/components/ui';
import { UnitChecklist } from '@/components/UnitChecklist';
import { useCompany } from '@/hooks/useCompany';

type MemberAccess = Pick<Member, 'role' | 'unitIds'>;

const ROLES_BY_PRIVILEGE: Role[] = ['operator', 'manager', 'owner'];

/** The role and units of the enclosing form. `savedAccess` is absent for an invitation. */
export function AccessFields({ savedAccess }: { savedAccess?: MemberAccess }): ReactElement {
  const { t } = useTranslation();
  const { units } = useCompany();
  const { control } = useFormContext<MemberAccess>();
  const role = useController({ control, name: 'role' });
  const unitIds = useController({ control, name: 'unitIds' });
  const unitsError = useFieldErrorMessage(unitIds.fieldState.error);
  const isOwner = role.field.value === 'owner';

  return (
    <>
      <Field label={t('members.role')}>
        <OptionList
          options={ROLES_BY_PRIVILEGE.map((value) => ({
            value,
            label: t(`common.roles.${value}`),
            description: t(`members.roleDescriptions.${value}`),
          }))}
          value={role.field.value}
          onChange={role.field.onChange}
        />
      </Field>
      {isOwner && savedAccess?.role !== 'owner' && (
        <Banner tone="warning" icon="shield-checkmark-outline" message={t('members.ownerNotice')} />
      )}
      {!isOwner && units.length > 1 && (
        <UnitChecklist
          label={t('settings.units.title')}
          value={unitIds.field.value}
          onChange={unitIds.field.onChange}
          savedUnitIds={savedAccess?.unitIds}
          error={unitsError}
        />
      )}
    </>
  );
}
