import {Component} from 'react';

import TextButton from './buttons/TextButton';
import EmptyState from './EmptyState';
import {usePresentation} from './presentation';

function RecoveryScreen({onRecover}) {
  const {translate} = usePresentation();
  return (
    <EmptyState
      isError
      icon="healing"
      title={translate('recovery.title')}
      message={translate('recovery.message')}>
      <TextButton
        kind="primary"
        label={translate('recovery.action')}
        testID="recovery.action"
        onPress={onRecover}
      />
    </EmptyState>
  );
}

/** Replaces its children with a recovery screen after a rendering error, and remounts them on request. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRecover={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
