import type { Document } from '@wireless-printing/core/model/document';
import Folder from 'lucide-react-native/icons/folder';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { navigator } from '../../app/navigation';
import { library } from '../../app/services';
import { sentenceOf, t } from '../../app/strings';
import { useLoaded } from '../../app/use-loaded';
import { files } from '../../platform/files';
import { Card, Row } from '../../ui/Card';
import { Choice } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { EmptyState, Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { Screen } from '../../ui/Screen';
import { describeDocument } from './describe';

const PAGE = 50;
const THUMBNAIL = { width: 40, height: 54 };

function renderDocument({ item }: { item: Document }) {
  const thumbnail = (
    <Paper size={THUMBNAIL} uri={item.thumbnailPath ? files.uri(item.thumbnailPath) : undefined} />
  );
  return (
    <Card>
      <Row
        leading={thumbnail}
        title={item.title}
        detail={describeDocument(item)}
        onPress={() => navigator.navigate('Document', { documentId: item.id })}
      />
    </Card>
  );
}

export function FilesScreen() {
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<'date' | 'name'>('date');
  const [limit, setLimit] = useState(PAGE);
  const { value: documents, failure } = useLoaded(
    useCallback(() => library.list({ search, sort, limit }), [search, sort, limit]),
    library.subscribe,
  );
  return (
    <Screen title={t('library.title')} scrolls={false}>
      <Field
        label={t('library.search')}
        placeholder={t('library.search')}
        value={search}
        onChangeText={setSearch}
        inputMode="search"
      />
      <Choice
        label={t('library.sort')}
        options={t('library.sorts', { returnObjects: true })}
        value={sort}
        onChange={setSort}
      />
      {failure && <Notice text={sentenceOf(failure)} />}
      {documents?.length === 0 && (
        <EmptyState icon={Folder} text={t(search ? 'library.noMatches' : 'library.empty')} />
      )}
      <FlatList
        data={documents}
        renderItem={renderDocument}
        onEndReached={() => documents?.length === limit && setLimit(limit + PAGE)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, paddingBottom: 16 } });
