import { API_URL } from '../os/network';

export default { expoConfig: { extra: { apiUrl: API_URL } } };
