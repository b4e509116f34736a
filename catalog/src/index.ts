export { DataFileError } from './lineups/data-file-error';
export { loadStyles } from './lineups/load-styles';
export { readYamlFile } from './lineups/yaml-file';
export { loadCatalog, type Catalog } from './load-catalog';
export { createVinDecoder, type VinDecoder } from './vin-decoder';
export { createVinMatcher, type VinMatcher } from './vin-matcher';
