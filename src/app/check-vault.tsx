export { CheckVaultScreen as default } from '@/screens/checkVault/CheckVaultScreen';
