export { AppFrame as default } from '@/features/shell/components/AppFrame';
