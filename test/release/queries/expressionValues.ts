import path from 'node:path';
import ts from 'typescript';

export function formatLocation(node: ts.Node): string {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative('.', sourceFile.fileName)}:${line + 1}`;
}

export function throwUnresolved(node: ts.Node): never {
  throw new Error(`${formatLocation(node)}: cannot resolve \`${node.getText()}\` in a query`);
}

export function getCalleeName({ expression }: ts.CallExpression): string {
  return (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
}

export function listCalls(program: ts.Program): ts.CallExpression[] {
  const calls: ts.CallExpression[] = [];
  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node)) calls.push(node);
    node.forEachChild(visitNode);
  }
  for (const fileName of program.getRootFileNames()) {
    program.getSourceFile(fileName)?.forEachChild(visitNode);
  }
  return calls;
}

/** Tells Firestore's `orderBy` and `query` from other functions with those names. */
export function isFirestoreImport(checker: ts.TypeChecker, node: ts.Node): boolean {
  const declaration = checker.getSymbolAtLocation(node)?.declarations?.[0];
  const importDeclaration = ts.findAncestor(declaration, ts.isImportDeclaration);
  return importDeclaration?.moduleSpecifier.getText().includes('firebase/firestore') ?? false;
}

function getDeclaration(checker: ts.TypeChecker, node: ts.Node): ts.Declaration | undefined {
  const symbol = checker.getSymbolAtLocation(node);
  const isImported = symbol && symbol.flags & ts.SymbolFlags.Alias;
  const declaration = (isImported ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
  if (!declaration || !ts.isBindingElement(declaration)) return declaration;
  const propertyName = (declaration.propertyName ?? declaration.name).getText();
  return checker.getTypeAtLocation(declaration.parent).getProperty(propertyName)?.valueDeclaration;
}

function getConstantInitializer(declaration: ts.Declaration): ts.Expression | undefined {
  if (ts.isPropertyAssignment(declaration)) return declaration.initializer;
  const isConst =
    ts.isVariableDeclaration(declaration) && declaration.parent.flags & ts.NodeFlags.Const;
  return isConst ? declaration.initializer : undefined;
}

/** The expressions that `node` can evaluate to, through constants, properties and conditionals. */
export function listValues(checker: ts.TypeChecker, node: ts.Expression): ts.Expression[] {
  if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node) || ts.isSpreadElement(node)) {
    return listValues(checker, node.expression);
  }
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap((branch) => listValues(checker, branch));
  }
  const declaration = getDeclaration(checker, node);
  const initializer = declaration && getConstantInitializer(declaration);
  return initializer ? listValues(checker, initializer) : [node];
}

/** The members of the string literal type, or union of such types, that `node` has. */
export function listStrings(checker: ts.TypeChecker, node: ts.Expression): string[] {
  const type = checker.getTypeAtLocation(node);
  return (type.isUnion() ? type.types : [type]).map((member) =>
    member.isStringLiteral() ? member.value : throwUnresolved(node),
  );
}

function findReturnedExpressions(node: ts.Node): ts.Expression[] {
  if (ts.isReturnStatement(node) && node.expression) return [node.expression];
  return ts.isFunctionLike(node) ? [] : node.getChildren().flatMap(findReturnedExpressions);
}

export function listReturnValues(
  checker: ts.TypeChecker,
  call: ts.CallExpression,
): ts.Expression[] {
  const declaration = checker.getResolvedSignature(call)?.declaration;
  const body = declaration && 'body' in declaration ? declaration.body : undefined;
  if (!body) return throwUnresolved(call);
  return ts.isBlock(body) ? findReturnedExpressions(body) : [body];
}
