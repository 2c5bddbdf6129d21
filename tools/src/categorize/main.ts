import { createInterface } from 'node:readline';
import { categorizeItem } from '@inventory/core';

for await (const name of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  console.log(categorizeItem({ name }).category);
}
