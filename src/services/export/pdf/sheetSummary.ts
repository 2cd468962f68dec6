import type { Accident } from '../../../domain/records/recordTypes';
import { PAGE_WIDTH } from './pageMetrics';
import type { Row, Table } from './Sheet';
import type { SheetContext } from './SheetContext';

export type RecordOrigin = Pick<Accident, 'vehicleId' | 'plate' | 'driverName'>;

const LABEL_WIDTH = 72;
const VALUE_WIDTH = PAGE_WIDTH / 2 - LABEL_WIDTH;

function buildLabelledCells(label: string, value: string): Row {
  return [
    { text: label, style: 'label' },
    { text: value, style: 'left' },
  ];
}

export function buildSummary(
  { content, fields, text, period }: SheetContext,
  plate: string,
  driverName: string,
): Table {
  const labels = fields.roll_call;
  return {
    columnWidths: [LABEL_WIDTH, VALUE_WIDTH, LABEL_WIDTH, VALUE_WIDTH],
    headerRows: [],
    rowGroups: [
      [
        [
          ...buildLabelledCells(text.businessName, content.profile.businessName),
          ...buildLabelledCells(labels.driverName.label, driverName),
        ],
        [
          ...buildLabelledCells(labels.plate.label, plate),
          ...buildLabelledCells(text.period, period),
        ],
      ],
    ],
  };
}

/** The plate and the name stored on the record. The current ones serve only if it has none. */
export function buildRecordSummary(context: SheetContext, origin: RecordOrigin): Table {
  const { vehiclesById, profile } = context.content;
  const vehicle = vehiclesById.get(origin.vehicleId);
  const plate = origin.plate ?? vehicle?.plate ?? '';
  return buildSummary(
    context,
    vehicle ? `${plate}  (${vehicle.name})` : plate,
    origin.driverName ?? profile.displayName,
  );
}
