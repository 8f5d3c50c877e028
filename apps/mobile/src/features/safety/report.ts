import type { ReportKind } from '@car-meet-map/contract/reports';
import { router } from 'expo-router';

export function openReport(kind: ReportKind, id: string): void {
  router.push(`/report?kind=${kind}&id=${id}`);
}
