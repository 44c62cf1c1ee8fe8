import { useState, type ReactElement } from 'react';
import type { ImportJob } from '../../../core/api/generated/types';
import type { Spreadsheet } from '../readSpreadsheet';
import { usePickSpreadsheet } from '../useImports';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';
import type { ShoeRequestHandlers } from './PreviewList';

interface ImportFlowProps extends ShoeRequestHandlers {
  onBack(): void;
  onOpenCloset(filter: { needsPhotos: boolean }): void;
}

type Phase =
  | { name: 'start' }
  | { name: 'review'; spreadsheet: Spreadsheet }
  | { name: 'result'; job: ImportJob };

export function ImportFlow({
  onBack,
  onOpenCloset,
  ...shoeRequestHandlers
}: ImportFlowProps): ReactElement {
  const [phase, setPhase] = useState<Phase>({ name: 'start' });
  const picker = usePickSpreadsheet(spreadsheet => setPhase({ name: 'review', spreadsheet }));

  switch (phase.name) {
    case 'start':
      return <ImportStart picker={picker} onBack={onBack} />;
    case 'review':
      return (
        <ImportReview
          key={phase.spreadsheet.id}
          spreadsheet={phase.spreadsheet}
          picker={picker}
          onBack={onBack}
          onImported={job => setPhase({ name: 'result', job })}
          {...shoeRequestHandlers}
        />
      );
    case 'result':
      return (
        <ImportResult
          job={phase.job}
          onBack={onBack}
          onOpenCloset={onOpenCloset}
          onRestart={() => setPhase({ name: 'start' })}
        />
      );
  }
}
