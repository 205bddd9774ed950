import qs from 'qs';
import type { Report, ReportQuery } from '../../protocol/reports';
import { http } from './client';
import { saveDownload } from './download';
import { queries } from './queries';

/** A year of a large desk's calls takes longer than other requests may. */
const REPORT_TIMEOUT_MS = 120_000;

/** GET /reports/summary */
async function getReport(params: ReportQuery): Promise<Report> {
  const options = { params, timeout: REPORT_TIMEOUT_MS };
  return (await http.get('/reports/summary', options)).data;
}

/** GET /reports/calls.csv */
export function saveCallsCsv(days: ReportQuery): Promise<void> {
  return saveDownload(
    `/reports/calls.csv?${qs.stringify(days)}`,
    `calls-${days.from}-${days.to}.csv`,
    'text/csv',
  );
}

export const { useReportQuery } = queries.injectEndpoints({
  endpoints: build => ({
    report: build.query<Report, ReportQuery>({
      query: days => () => getReport(days),
      providesTags: ['Organisation'],
    }),
  }),
});
