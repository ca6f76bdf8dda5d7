import type { PrinterDescription } from '@wireless-printing/core/ports/printer-client';
import Printer from 'lucide-react-native/icons/printer';
import { StyleSheet, View } from 'react-native';
import { navigator } from '../../app/navigation';
import { t } from '../../app/strings';
import { Button } from '../../ui/Button';
import { Badge, Row } from '../../ui/Card';
import { useColors } from '../../ui/theme';
import type { useChosenPrinter } from './actions';

const MAX_SUPPLIES_SHOWN = 6;
const openPrinters = () => navigator.navigate('Printers');

function Supplies({ supplies }: Pick<PrinterDescription, 'supplies'>) {
  const { line } = useColors();
  return (
    <View
      role="img"
      aria-label={supplies.map((supply) => t('printers.supply', supply)).join(', ')}
      style={styles.supplies}
    >
      {supplies.slice(0, MAX_SUPPLIES_SHOWN).map(({ color, percent }, index) => (
        <View key={index} style={[styles.tank, { backgroundColor: line }]}>
          <View style={{ height: `${percent}%`, backgroundColor: color }} />
        </View>
      ))}
    </View>
  );
}

export function PrinterRow({
  printer,
  description,
  failure,
  showSupplies,
}: ReturnType<typeof useChosenPrinter> & { showSupplies?: boolean }) {
  const state = failure ? 'offline' : (description?.state ?? 'checking');
  return (
    <Row
      leading={<Badge icon={Printer} />}
      title={printer?.name ?? t('printers.systemDialog')}
      detail={t(printer ? `printers.states.${state}` : 'printers.systemDialogHint')}
      onPress={openPrinters}
      trailing={
        showSupplies && description?.supplies.length ? (
          <Supplies supplies={description.supplies} />
        ) : (
          <Button look="quiet" label={t('printers.change')} onPress={openPrinters} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  supplies: { flexDirection: 'row', gap: 4, paddingHorizontal: 4 },
  tank: { width: 10, height: 36, borderRadius: 4, overflow: 'hidden', justifyContent: 'flex-end' },
});
