import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice } from '@/components/profile/ReadOnlyNotice';
import { ClosedShiftPanel } from '@/components/register/ClosedShiftPanel';
import { OpenShiftPanel } from '@/components/register/OpenShiftPanel';
import { RegisterNotices } from '@/components/register/RegisterNotices';
import { SetupGuide } from '@/components/register/SetupGuide';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getOpenShift, getRegister } from '@/services/register/queries';

export function RegisterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const register = useDataQuery(getRegister, profileId);
  const shift = useDataQuery(getOpenShift, profileId);

  const actions = register && (
    <>
      <IconButton
        icon="archive"
        label={t('register.history.title')}
        onPress={() => navigation.navigate('ShiftHistory')}
      />
      <IconButton
        icon="sliders"
        label={t('register.settings.title')}
        onPress={() => navigation.navigate('RegisterSettings')}
      />
    </>
  );

  return (
    <Screen title={t('common.tabs.Register')} subtitle={register?.details.pointName} actions={actions}>
      <ReadOnlyNotice />
      {register ? <RegisterNotices register={register} shift={shift} /> : <SetupGuide />}
      {register && (shift ? <OpenShiftPanel register={register} shiftId={shift.id} /> : <ClosedShiftPanel />)}
    </Screen>
  );
}
