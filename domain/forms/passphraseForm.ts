import { z } from 'zod';

const MIN_PASSPHRASE_LENGTH = 10;

export const passphraseFormSchema = z
  .object({
    passphrase: z
      .string()
      .refine(
        (text) => [...text.normalize('NFC')].length >= MIN_PASSPHRASE_LENGTH,
        'Use at least 10 characters.',
      ),
    confirmation: z.string(),
  })
  .refine(
    ({ passphrase, confirmation }) => passphrase.normalize('NFC') === confirmation.normalize('NFC'),
    {
      path: ['confirmation'],
      error: "The two passphrases don't match.",
    },
  );
