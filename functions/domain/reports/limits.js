import { Refusal } from '../Refusal.js';

const MAX_RECORD_COUNT = 50000;
export const MAX_PDF_ROW_COUNT = 10000;

function formatNumber(count) {
  return count.toLocaleString('en-IN');
}

/** `recordCount` is the number of records that the report would read. `format` is null in a preview. */
export function assertReportSize({ type, format, recordCount }) {
  const advice = 'Choose one project or a shorter period';
  if (recordCount > MAX_RECORD_COUNT) {
    throw new Refusal(
      'report_too_large',
      `This report covers ${formatNumber(recordCount)} records, and the limit is ${formatNumber(MAX_RECORD_COUNT)}. ${advice}.`,
    );
  }
  const hasRowPerRecord = type === 'hours' || type === 'deliveries';
  if (format === 'pdf' && hasRowPerRecord && recordCount > MAX_PDF_ROW_COUNT) {
    throw new Refusal(
      'report_too_large',
      `This report has ${formatNumber(recordCount)} rows, and a PDF holds ${formatNumber(MAX_PDF_ROW_COUNT)}. ${advice}, or export a CSV.`,
    );
  }
}
