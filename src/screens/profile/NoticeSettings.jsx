import {NOTICE_KINDS} from '@tablemoot/rules/notices';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SwitchRow from '../../components/SwitchRow';
import {useAccountSetting} from '../../hooks/useAccountSetting';
import Section from './Section';

const KINDS = Object.keys(NOTICE_KINDS);
const SECTIONS = {
  'In the app and by email': KINDS.filter(kind => NOTICE_KINDS[kind].mail),
  'In the app only': KINDS.filter(kind => !NOTICE_KINDS[kind].mail),
};

export default function NoticeSettings() {
  const [muted, setMuted] = useAccountSetting('mutedNotices');
  return (
    <Screen surface="navy" title="Notifications">
      <ScrollBody gap="lg">
        {Object.entries(SECTIONS).map(([title, kinds]) => (
          <Section key={title} title={title}>
            {kinds.map(kind => (
              <SwitchRow
                key={kind}
                needsServer
                title={NOTICE_KINDS[kind].label}
                value={!muted.includes(kind)}
                onChange={isOn =>
                  setMuted(
                    isOn
                      ? muted.filter(other => other !== kind)
                      : [...muted, kind],
                  )
                }
              />
            ))}
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
