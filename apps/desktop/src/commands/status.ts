import type { Command } from 'commander';
import { plain, sentence, withWorkbench } from '../terminal.ts';

export function addStatusCommand(program: Command): void {
  program
    .command('status')
    .description('show a printer’s state, supplies and abilities')
    .argument('<printer>', 'a URI or an address')
    .option('--json')
    .action((typed: string, flags: { json?: boolean }) =>
      withWorkbench(async ({ printerClient }) => {
        const { uri, description } = await printerClient.locate(typed);
        if (flags.json) return console.log(JSON.stringify({ uri, ...description }, null, 2));
        const { name, state, supplies, capabilities } = description;
        const abilities = (['pdf', 'jpeg', 'urf', 'pwg', 'color', 'duplex'] as const).filter(
          (ability) => capabilities[ability],
        );
        const lines = [
          `${name} (${uri})`,
          sentence(`printers.states.${state}`),
          ...supplies.map((supply) => sentence('printers.supply', supply)),
          ...capabilities.loadedMedia.map((media) => `Loaded: ${media}`),
          `Supports: ${abilities.join(', ')}`,
        ];
        console.log(lines.map(plain).join('\n'));
      }),
    );
}
