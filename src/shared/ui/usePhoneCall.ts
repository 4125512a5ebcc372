import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { useToast } from './overlays/toastContext';

/** Opens the dialler, or shows the number when the device cannot make calls. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { telephone } = useServices();
  const { showToast } = useToast();
  return phoneNumber => {
    telephone
      .callNumber(phoneNumber)
      .catch(() => showToast({ message: t('callFailed', { phoneNumber }), tone: 'warning' }));
  };
}
