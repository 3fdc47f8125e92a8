import { readFileSync } from 'node:fs';
import ts from 'typescript';

import { type Contract, formatFunction } from './contract';
import { MODULE_DIRECTORY } from './sourceFiles';

const TYPES_PATH = `${MODULE_DIRECTORY}/types.ts`;
const INDEX_PATH = `${MODULE_DIRECTORY}/index.ts`;
const ERRORS_PATH = 'lib/errors.ts';

export function readTypeScriptContract(): Contract {
  const program = ts.createProgram([TYPES_PATH, ERRORS_PATH], {
    strict: true,
    types: [],
    lib: ['lib.es2022.d.ts'],
    module: ts.ModuleKind.Preserve,
    paths: { '@/*': [`${process.cwd()}/*`] },
  });
  const checker = program.getTypeChecker();

  function getExportedType(filePath: string, name: string): ts.Type {
    const sourceFile = program.getSourceFile(filePath);
    const moduleSymbol = sourceFile && checker.getSymbolAtLocation(sourceFile);
    const symbol = moduleSymbol && checker.tryGetMemberInModuleExports(name, moduleSymbol);
    if (!symbol) throw new Error(`${filePath} does not export ${name}`);
    return checker.getDeclaredTypeOfSymbol(symbol);
  }

  const getMembers = (name: string): ts.Symbol[] => getExportedType(TYPES_PATH, name).getProperties();

  /** The fields of every interface that `type` contains, through promises, arrays and unions. */
  function collectFields(type: ts.Type): string[] {
    if (type.isUnion()) return type.types.flatMap(collectFields);
    const awaitedType = checker.getAwaitedType(type) ?? type;
    if (awaitedType !== type) return collectFields(awaitedType);
    const elementType = type.getNumberIndexType();
    if (elementType) return checker.isArrayType(type) ? collectFields(elementType) : [];
    if (!type.isClassOrInterface()) return [];
    return type
      .getProperties()
      .flatMap((field) => [
        `${type.symbol.name}.${field.name}`,
        ...collectFields(checker.getTypeOfSymbol(field)),
      ]);
  }

  const signatures = getMembers('OffcutMediaFunctions').map((member) => {
    const [signature] = checker.getTypeOfSymbol(member).getCallSignatures();
    const parameterTypes = signature.parameters.map((parameter) => checker.getTypeOfSymbol(parameter));
    return { name: member.name, parameterTypes, returnType: signature.getReturnType() };
  });
  const bridgedTypes = signatures.flatMap(({ parameterTypes, returnType }) => [
    ...parameterTypes,
    returnType,
  ]);
  const errorCodeType = getExportedType(ERRORS_PATH, 'ErrorCode');

  return {
    moduleName: /MODULE_NAME = '(\w+)'/.exec(readFileSync(INDEX_PATH, 'utf8'))?.[1] ?? '',
    functions: signatures.map(({ name, parameterTypes, returnType }) =>
      formatFunction(name, parameterTypes.length, returnType.getSymbol()?.name === 'Promise'),
    ),
    events: getMembers('OffcutMediaEvents').map(({ name }) => name),
    fields: [...new Set(bridgedTypes.flatMap(collectFields))],
    props: getMembers('ColorMatrixViewProps').map(({ name }) => name),
    errorCodes: (errorCodeType.isUnion() ? errorCodeType.types : [])
      .filter((type) => type.isStringLiteral())
      .map(({ value }) => value),
  };
}
