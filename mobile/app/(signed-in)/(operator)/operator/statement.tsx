export { StatementScreen as default } from '@/presentation/statements/components/statement-screen';
