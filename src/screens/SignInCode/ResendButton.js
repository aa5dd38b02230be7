import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { useRequestCodeMutation } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';

const RESEND_DELAY_SECONDS = 60;

/** Counts by the clock, because timers stop while the user reads the code in another app. */
function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.max(Math.floor((currentTime - startTime) / 1000), 0);
  return {
    secondsLeft: durationSeconds - elapsedSeconds,
    restartCountdown: () => setStartTime(Date.now()),
  };
}

export function ResendButton({ contact, onResent }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestCode = useRequestCodeMutation();
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function resendCode() {
    requestCode.mutate(contact, {
      onSuccess() {
        restartCountdown();
        onResent();
        showToast(t('signIn.codeResent'));
      },
    });
  }

  return (
    <>
      <ErrorNotice error={requestCode.error} />
      <Button
        label={
          secondsLeft > 0 ? t('signIn.resendIn', { seconds: secondsLeft }) : t('signIn.resend')
        }
        variant="secondary"
        isCompact
        isDisabled={secondsLeft > 0}
        isBusy={requestCode.isPending}
        onPress={resendCode}
      />
    </>
  );
}
