import type { ReactNode } from 'react';
import { Outlet } from 'react-router';

export function PatientLayout(): ReactNode {
  return <Outlet />;
}
