export {
  importBuiltInCatalog,
  importBuiltInPatterns,
  importBuiltInStyles,
} from './built-in-catalog';
export { checkFile } from './check-file';
export { exportFile } from './export-file';
export { listDataColumnNames } from './formats';
export { listPublications, rollBackPublication } from './publications';
export { getStagedImport, publishImport, runImport, summarizePreview } from './publishing';
export { InvalidFileError } from './reading/errors';
export { createSourceTable, type SourceCell } from './reading/source-table';
export { markGuideAsSample, SAMPLE_TITLE } from './sample-flag';
export { discardStagedImport, stageImport } from './staging';
