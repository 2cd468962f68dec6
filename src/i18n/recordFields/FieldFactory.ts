import type { TFunction } from 'i18next';

import { parseInstant, toInstant, type Instant, type IsoDate } from '../../domain/dates';
import { formatInteger } from '../../domain/numberInput';
import type { Formatter } from '../createFormatter';
import type { exportRecords } from '../en/exportRecords';
import type { RecordField } from './RecordField';

type FieldName = keyof typeof exportRecords.fields;
type Accessor<Data, Value> = (data: Data) => Value | null | undefined;

interface NumberOptions {
  unit?: string;
  formatNumber?: (value: number) => string;
}

/** Creates the fields of one record type. Each label is translated once, not once per record. */
export class FieldFactory<Data> {
  constructor(
    private readonly t: TFunction,
    private readonly formatter: Formatter,
  ) {}

  createText(name: FieldName, getText: Accessor<Data, string>): RecordField<Data> {
    return this.createField(name, getText, String, String);
  }

  createChoice<Choice extends string>(
    name: FieldName,
    getChoice: Accessor<Data, Choice>,
    labels: Record<Choice, string>,
  ): RecordField<Data> {
    const getLabel = (choice: Choice): string => labels[choice] ?? choice;
    return this.createField(name, getChoice, getLabel, getLabel);
  }

  createBoolean(name: FieldName, getFlag: Accessor<Data, boolean>): RecordField<Data> {
    const { yes, no } = this.t('exportRecords.booleans', { returnObjects: true });
    const getLabel = (isTrue: boolean): string => (isTrue ? yes : no);
    return this.createField(name, getFlag, getLabel, getLabel);
  }

  createNumber(
    name: FieldName,
    getNumber: Accessor<Data, number>,
    { unit, formatNumber = formatInteger }: NumberOptions = {},
  ): RecordField<Data> {
    const suffix = unit ? ` ${unit}` : '';
    const format = (value: number): string => formatNumber(value) + suffix;
    return { ...this.createField(name, getNumber, Number, format), unit };
  }

  createMoney(name: FieldName, getAmountYen: Accessor<Data, number>): RecordField<Data> {
    const field = this.createField(name, getAmountYen, Number, this.formatter.formatYen);
    return { ...field, unit: this.t('exportRecords.units.yen'), isMoney: true };
  }

  createDate(name: FieldName, getDate: Accessor<Data, IsoDate>): RecordField<Data> {
    const format = (date: IsoDate): string => this.formatter.formatDate(date, 'withYear');
    return this.createField(name, getDate, String, format);
  }

  createInstant(name: FieldName, getInstant: Accessor<Data, Instant>): RecordField<Data> {
    const toJapanTime = (instant: Instant): Instant => toInstant(parseInstant(instant));
    const format = (instant: Instant): string => this.formatter.formatDateTime(instant, 'withYear');
    return this.createField(name, getInstant, toJapanTime, format);
  }

  private createField<Value>(
    name: FieldName,
    read: Accessor<Data, Value>,
    toCellValue: (value: Value) => string | number,
    format: (value: Value) => string,
  ): RecordField<Data> {
    return {
      label: this.t(`exportRecords.fields.${name}`),
      getValue(data) {
        const value = read(data);
        return value == null ? null : toCellValue(value);
      },
      formatValue(data) {
        const value = read(data);
        return value == null ? '' : format(value);
      },
    };
  }
}
