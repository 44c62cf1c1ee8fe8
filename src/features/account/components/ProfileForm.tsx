import type { PropsWithChildren, ReactElement } from 'react';
import * as z from 'zod/mini';
import { USERNAME_RULE } from '../../../core/api/generated/constants';
import { useForm } from '../../../core/forms/useForm';
import { FormFooter } from '../../../ui/components/FormFooter';
import { Icon } from '../../../ui/components/Icon';
import { ScrollBody } from '../../../ui/components/Screen';
import { Text } from '../../../ui/components/Text';
import { TextField } from '../../../ui/components/TextField';
import { SizeField } from '../../catalogue/components/SizeField';
import { useCurrentUser, useUpdateProfile } from '../useAccount';
import { USERNAME_PATTERN, useUsernameAvailability } from '../useUsernameAvailability';
import { BrandPicker } from './BrandPicker';

const profileSchema = z.object({
  username: z.string().check(z.trim(), z.regex(USERNAME_PATTERN, USERNAME_RULE.message)),
  sizeUS: z.number('Choose your shoe size.'),
  favouriteBrands: z.array(z.string()),
});

interface ProfileFormProps {
  submitLabel: string;
  onSaved?(): void;
}

/** Children go above the fields. */
export function ProfileForm({
  submitLabel,
  onSaved,
  children,
}: PropsWithChildren<ProfileFormProps>): ReactElement {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    initialValues: {
      username: user.username ?? '',
      sizeUS: user.sizeUS,
      favouriteBrands: user.favouriteBrands,
    },
    schema: profileSchema,
    async onSubmit(profile) {
      await updateProfile.mutateAsync(profile);
      onSaved?.();
    },
  });
  const username = form.values.username.trim();
  const isAvailable = useUsernameAvailability(username);
  const isNewAndAvailable = isAvailable && username !== user.username;

  return (
    <>
      <ScrollBody gap={22}>
        {children}
        <TextField
          label="Username"
          hint={`${isNewAndAvailable ? 'Available. ' : ''}Other collectors see this name.`}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username-new"
          maxLength={USERNAME_RULE.maxLength}
          leading={<Text colour="secondaryText">@</Text>}
          trailing={isNewAndAvailable && <Icon name="check-circle" colour="success" />}
          {...form.bindTextField('username')}
          error={
            isAvailable === false
              ? 'That username is taken. Try another.'
              : form.getFieldError('username')
          }
        />
        <SizeField
          label="Shoe size"
          hint="In US men’s. We convert it for women’s and youth shoes."
          sizeCategory="men"
          value={form.values.sizeUS}
          error={form.getFieldError('sizeUS')}
          onChange={sizeUS => form.setValue('sizeUS', sizeUS)}
        />
        <BrandPicker
          selectedBrands={form.values.favouriteBrands}
          error={form.getFieldError('favouriteBrands')}
          onChange={brands => form.setValue('favouriteBrands', brands)}
        />
      </ScrollBody>
      <FormFooter form={form} submitLabel={submitLabel} offlineAction="save your profile" />
    </>
  );
}
