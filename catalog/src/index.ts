export { LineupError } from './lineups/lineup-error';
export { loadStyles } from './lineups/load-styles';
