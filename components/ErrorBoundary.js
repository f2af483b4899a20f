import {Component} from 'react';

import LabeledButton from './buttons/LabeledButton';
import EmptyState from './EmptyState';
import {usePresentation} from './presentation';

function RecoveryScreen({onRecover}) {
  const {getText} = usePresentation();
  return (
    <EmptyState
      isError
      icon="healing"
      title={getText('recovery.title')}
      message={getText('recovery.message')}>
      <LabeledButton
        kind="primary"
        label={getText('recovery.action')}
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
