import { runCommand } from './command';
import { migrate } from './postgres/migrate';

void runCommand(migrate);
