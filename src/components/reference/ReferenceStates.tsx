import { PageState } from '../common/PageState';

export function LoadingState() {
  return <PageState icon="loading" title="Opening the reference" />;
}

export function UnavailableState() {
  return (
    <PageState
      icon="book-alert"
      title="Reference data unavailable; reinstall or update the app"
      text="You can keep playing. Your games are not affected."
    />
  );
}
