import type { PropsWithChildren, ReactElement } from 'react';
import { Column, Row } from '../../../ui/components/Layout';
import { Pill, type PillProps } from '../../../ui/components/Pill';
import { TitleBlock } from '../../../ui/components/TitleBlock';

interface StatusHeadlineProps {
  pill: PillProps;
  isSizeSwap: boolean;
  title: string;
  message: string;
}

/** The top of an offer or a trade. Children go beside the pills. */
export function StatusHeadline({
  pill,
  isSizeSwap,
  title,
  message,
  children,
}: PropsWithChildren<StatusHeadlineProps>): ReactElement {
  return (
    <Column gap={10} aria-live="polite">
      <Row gap={8} wraps>
        <Pill {...pill} />
        {isSizeSwap && <Pill label="Size swap" />}
        {children}
      </Row>
      <TitleBlock title={title} message={message} />
    </Column>
  );
}
