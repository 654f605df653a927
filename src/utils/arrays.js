export * from '@postreel/functions/domain/arrays';
