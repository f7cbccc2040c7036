import Column from '../../components/Column';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';

export default function AuthStep({heading, lead, children, ...screen}) {
  return (
    <Screen surface="navy" {...screen}>
      <ScrollBody gap="lg">
        <Column gap="sm">
          <Text role="heading" variant="display">
            {heading}
          </Text>
          <Text tone="quiet">{lead}</Text>
        </Column>
        {children}
      </ScrollBody>
    </Screen>
  );
}
