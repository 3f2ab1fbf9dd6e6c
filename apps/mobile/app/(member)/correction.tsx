export { CorrectionScreen as default } from '@/features/correction/CorrectionScreen';
