import type { ReactNode } from 'react';
import { Outlet } from 'react-router';

export function PatientRecordPage(): ReactNode {
  return <Outlet />;
}
