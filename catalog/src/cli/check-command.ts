import { loadStyles } from '../lineups/load-styles';
import { loadCatalog } from '../load-catalog';
import { checkVinRules } from '../vin-rules/check-rules';

/** With `lineupPaths`, checks only those line-up files. */
export function runCheck(lineupPaths: readonly string[]): void {
  if (lineupPaths.length > 0) {
    console.log(`${loadStyles(lineupPaths).length} styles`);
    return;
  }
  const { styles, vinPatterns } = loadCatalog();
  checkVinRules(styles);
  console.log(`${styles.length} styles, ${vinPatterns.length} VIN patterns`);
}
