// Run ahead of the infrastructure tests, which have no network.
import { fetchForeignSites } from './foreignSites';

fetchForeignSites();
