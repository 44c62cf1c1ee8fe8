import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import * as z from 'zod/mini';
import { TRACKING_NUMBER_RULE } from '../../../core/api/generated/constants';
import { useForm } from '../../../core/forms/useForm';
import { Button } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { Card, Divider, Row, Section } from '../../../ui/components/Layout';
import { ErrorNotice, Notice } from '../../../ui/components/Notice';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { TextField } from '../../../ui/components/TextField';
import { TitleBlock } from '../../../ui/components/TitleBlock';
import { PairRow } from '../../closet/components/PairRow';
import { FooterMessage } from '../../offers/components/FooterMessage';
import { AddressLines } from '../../trades/components/AddressLines';
import { useOpenLabel } from '../../trades/useTradeLinks';
import { describeDispatch } from '../inspections.messages';
import { dispatchParcel } from '../inspections.service';
import { useInspectionMutation } from '../useInspection';
import type { OutboundParcelProps } from './InspectionQueryView';

const dispatchSchema = z.object({
  // Labels print the number in groups.
  trackingNumber: z.string().check(
    z.overwrite(text => text.replace(/\s/g, '')),
    z.regex(new RegExp(TRACKING_NUMBER_RULE.pattern), TRACKING_NUMBER_RULE.message),
  ),
});

export function DispatchForm({
  inspection,
  side,
  parcel,
  onDispatched,
}: OutboundParcelProps & { onDispatched(): void }): ReactElement {
  const { address, labelUrl } = parcel;
  const canDispatch = side.allowedActions.includes('dispatch');
  // A trade has several labels, and each needs its own file name.
  const openLabel = useOpenLabel(`${inspection.code}-${parcel.trackingNumber}`);
  const dispatch = useInspectionMutation({
    mutationFn: (api, trackingNumber: string) =>
      dispatchParcel(api, { tradeId: inspection.id, userId: parcel.trader.id }, trackingNumber),
    successMessage: 'Parcel dispatched',
    errorDisplay: 'inline',
  });
  // An address change reissues the label. The field follows only once the new label is opened, so
  // the server refuses a parcel that still carries the voided one.
  const [seenTrackingNumber, setSeenTrackingNumber] = useState(parcel.trackingNumber ?? '');
  const hasNewLabel = labelUrl !== null && parcel.trackingNumber !== seenTrackingNumber;
  const form = useForm({
    initialValues: { trackingNumber: seenTrackingNumber },
    schema: dispatchSchema,
    onSubmit: ({ trackingNumber }) =>
      dispatch.mutateAsync(trackingNumber).then(() => onDispatched()),
  });
  const isEdited = form.values.trackingNumber !== seenTrackingNumber;
  const trackingNumberError = form.getFieldError('trackingNumber');
  const scrollView = useRef<ScrollView>(null);

  // Focus scrolls the field into view, but not the error under it.
  useEffect(() => {
    if (trackingNumberError !== undefined) {
      scrollView.current?.scrollToEnd();
    }
  }, [trackingNumberError]);

  function handleLabelOpened(): void {
    if (hasNewLabel && parcel.trackingNumber !== null) {
      setSeenTrackingNumber(parcel.trackingNumber);
      form.setValue('trackingNumber', parcel.trackingNumber);
    }
  }

  return (
    <>
      <ScrollBody ref={scrollView} gap={12}>
        <TitleBlock
          title={parcel.kind === 'return' ? 'Return to sender' : 'Ship onward'}
          message={describeDispatch(side, parcel)}
        />
        {hasNewLabel && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title="This parcel has a new label"
            message="Open and print it, and remove any earlier label from the box."
          />
        )}
        {labelUrl === null && canDispatch && (
          <Notice
            tone="accent"
            title="The label isn’t ready yet"
            message="It shows here once it’s bought. To ship with your own label, enter its number."
          />
        )}
        <Card>
          <Section title={`Trade ${inspection.code}`} />
          {side.pairs.map(pair => (
            <PairRow key={pair.itemId} pair={pair} imageSize={56} />
          ))}
          {address && (
            <>
              <Divider />
              <AddressLines address={address} />
            </>
          )}
        </Card>
        <TextField
          label="Tracking number"
          hint="Using another label? Enter its number, and we void ours."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus
          {...form.bindTextField('trackingNumber')}
        />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={form.submitError} />
        <FooterMessage
          offlineAction="dispatch"
          message={canDispatch ? 'Put the label on the box first.' : side.guidance}
        />
        <Row gap={8} align="stretch">
          {labelUrl !== null && (
            <Button
              label="Open label"
              variant={hasNewLabel ? 'primary' : 'secondary'}
              isLoading={openLabel.isPending}
              requiresNetwork
              style={styles.action}
              onPress={() => openLabel.mutate(labelUrl, { onSuccess: handleLabelOpened })}
            />
          )}
          <Button
            label="Mark dispatched"
            variant={hasNewLabel ? 'secondary' : 'primary'}
            isLoading={form.isSubmitting}
            disabled={!canDispatch}
            requiresNetwork
            style={styles.action}
            onPress={form.submitForm}
          />
        </Row>
      </Footer>
      <DiscardGuard hasUnsavedChanges={isEdited && !form.isSubmitting} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});
