import {Component} from 'react';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import Button from './Button';
import Column from './Column';
import EmptyState from './EmptyState';
import Page from './Page';

export default class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Page surface="navy">
        <Column fill centred>
          <EmptyState
            icon={ExclamationTriangleIcon}
            title="Something went wrong"
            message="Everything you saved is still there.">
            <Button
              title="Restart Tablemoot"
              onPress={() => this.setState({hasFailed: false})}
            />
          </EmptyState>
        </Column>
      </Page>
    );
  }
}
