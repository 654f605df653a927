import { useMemo } from 'react';
import { View } from 'react-native';
import { joinParts } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useReportPreview } from '../../store/reports/useReportPreview';
import { ExportBar } from './ExportBar';
import { ReportBlock } from './ReportBlock';

const Masthead = ({ header }) => (
  <Card className="gap-0.5 p-4">
    <Text variant="label" color="primary">
      {header.studioName}
    </Text>
    <Text variant="title" role="heading">
      {header.subject}
    </Text>
    {header.subtitle !== '' && (
      <Text variant="caption" color="muted">
        {header.subtitle}
      </Text>
    )}
    <Text variant="caption">{joinParts(header.title, header.periodText)}</Text>
  </Card>
);

const PreviewPlaceholder = ({ canPreview, error, onRetry, onEdit }) => {
  if (!canPreview) {
    return (
      <EmptyState
        icon="ios-share"
        title="Ready to export"
        message="Your access covers exporting, without a preview."
      />
    );
  }
  if (!error) {
    return <Skeleton />;
  }
  if (error.code === 'report_too_large') {
    const action = { label: 'Change the report', onPress: onEdit };
    return (
      <EmptyState
        icon="filter-alt"
        title="Too much to report"
        message={error.message}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={error.code === 'offline' ? 'cloud-off' : 'error-outline'}
      title="Couldn’t prepare the report"
      message={error.message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
};

export const ReportPreviewScreen = ({ navigation, route }) => {
  const { request } = route.params;
  const { preview, error, canPreview, hasUnsentEdits, retry } = useReportPreview(request);
  const blocks = useMemo(
    () => preview?.blocks.map((block, index) => ({ ...block, id: String(index) })) ?? [],
    [preview],
  );

  const header = (
    <View className="gap-3 pb-3">
      {hasUnsentEdits && (
        <Notice
          tone="warning"
          icon="schedule"
          message="Your changes that haven’t synced yet are not in this report."
        />
      )}
      {preview && <Masthead header={preview.header} />}
    </View>
  );
  const footer = preview?.isTruncated && (
    <View className="pt-3">
      <Notice message="The preview stops here. The export holds the rest." />
    </View>
  );

  return (
    <Screen title={canPreview ? 'Preview' : 'Export'}>
      <List
        // The preview has no control of its own through which a keyboard could scroll it.
        tabIndex={0}
        items={blocks}
        getItemType={block => block.type}
        renderItem={({ item }) => <ReportBlock block={item} />}
        header={header}
        footer={footer}
        placeholder={
          <PreviewPlaceholder
            canPreview={canPreview}
            error={error}
            onRetry={retry}
            onEdit={navigation.goBack}
          />
        }
      />
      {!error && <ExportBar request={request} text={preview?.text} />}
    </Screen>
  );
};
