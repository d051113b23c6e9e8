import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deleteAnalysis,
  prepareAnalysis,
  runAnalysis,
  type ChartSource,
} from '../../analyses/analysisLifecycle';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toastStore';
import { uploadConsentStore } from '../../stores/uploadConsentStore';
import { useAnalysisGate } from './useAnalysisGate';

interface AnalysisStarter {
  /** Resolves to true once the request is sent and its screen is open. */
  startAnalysis: (source: ChartSource) => Promise<boolean>;
  isStarting: boolean;
}

export function useStartAnalysis(): AnalysisStarter {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const checkCanStart = useAnalysisGate();
  const [isStarting, setIsStarting] = useState(false);
  // A second tap can arrive before `isStarting` has rendered.
  const isLockedRef = useRef(false);

  async function requestUploadConsent(): Promise<boolean> {
    if (!uploadConsentStore.getState().isGranted) {
      const isGranted = await services.requestConfirmation({
        title: t('analysis.consent.title'),
        message: t('analysis.consent.message'),
        confirmLabel: t('analysis.consent.confirm'),
      });
      uploadConsentStore.update({ isGranted });
    }
    return uploadConsentStore.getState().isGranted;
  }

  async function sendChart(source: ChartSource): Promise<boolean> {
    if (!checkCanStart() || !(await requestUploadConsent())) {
      return false;
    }
    const input = await prepareAnalysis(services, source);
    // A retry may have taken the last free analysis while the image was being resized.
    if (!checkCanStart()) {
      deleteAnalysis(services, input);
      return false;
    }
    void runAnalysis(services, input);
    navigation.navigate('AnalysisResult', { analysisId: input.id });
    return true;
  }

  async function startAnalysis(source: ChartSource): Promise<boolean> {
    if (isLockedRef.current || !navigation.isFocused()) {
      return false;
    }
    isLockedRef.current = true;
    setIsStarting(true);
    try {
      return await sendChart(source);
    } catch {
      showToast({ message: t('analysis.picker.unreadable') });
      return false;
    } finally {
      isLockedRef.current = false;
      setIsStarting(false);
    }
  }

  return { startAnalysis, isStarting };
}
