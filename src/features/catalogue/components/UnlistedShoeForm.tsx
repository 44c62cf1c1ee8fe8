import type { ReactElement } from 'react';
import type { Shoe } from '../../../core/api/generated/types';
import { FormFooter } from '../../../ui/components/FormFooter';
import { Notice } from '../../../ui/components/Notice';
import { ScrollBody } from '../../../ui/components/Screen';
import type { ShoeFormValues } from '../shoeForm';
import { useUnlistedShoeForm } from '../useUnlistedShoeForm';
import { ShoeFields } from './ShoeFields';

interface UnlistedShoeFormProps {
  initialValues: Partial<ShoeFormValues> | undefined;
  /** Says what happens to the shoe. */
  notice: string;
  onCreated(shoe: Shoe): void;
}

/** Fills a screen. */
export function UnlistedShoeForm({
  initialValues,
  notice,
  onCreated,
}: UnlistedShoeFormProps): ReactElement {
  const form = useUnlistedShoeForm({ initialValues, onSubmitted: onCreated });
  return (
    <>
      <ScrollBody>
        <Notice icon="shield-check-outline" message={notice} />
        <ShoeFields form={form} />
      </ScrollBody>
      <FormFooter form={form} submitLabel="Add this shoe" offlineAction="add this shoe" />
    </>
  );
}
