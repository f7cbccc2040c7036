import {useQuery} from '@tanstack/react-query';
import Card from '../../../components/Card';
import CardFallback from '../../../components/CardFallback';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Text from '../../../components/Text';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {supportQuery} from '../../../services/profile';
import {INFO_PAGES} from './pages';

function Topic({heading, text, link}) {
  const openLink = useOpenLink();
  const address = link?.replace(/^(mailto:|https:\/\/(www\.)?)/, '');
  const open = () => openLink(link, `No app on this phone opens ${address}.`);
  return (
    <Card title={heading}>
      <Text tone="quiet">{text}</Text>
      {link && <ListRow bare role="link" title={address} onPress={open} />}
    </Card>
  );
}

function Contact() {
  const query = useQuery(supportQuery);
  if (!query.data)
    return (
      <Card title="Contact us">
        <CardFallback query={query} />
      </Card>
    );
  const {email} = query.data;
  return (
    <Topic
      heading="Contact us"
      text={
        email
          ? 'Write to us about your account, your plan or anything that went wrong.'
          : 'This server lists no support address. Ask whoever gave you the app.'
      }
      link={email && `mailto:${email}`}
    />
  );
}

export default function InfoPage({route}) {
  const {page} = route.params;
  const {title, sections} = INFO_PAGES[page];
  return (
    <Screen worksOffline title={title}>
      <ScrollBody>
        {page === 'support' && <Contact />}
        {sections.map(([heading, text, link]) => (
          <Topic key={heading} {...{heading, text, link}} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
