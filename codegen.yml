# Types the app's queries from GitHub's published schema: npm run codegen
schema:
  - node_modules/@octokit/graphql-schema/schema.json
documents:
  - src/core/github/queries/*.ts
  - '!src/core/github/queries/types.generated.ts'
generates:
  src/core/github/queries/types.generated.ts:
    plugins:
      - typescript-operations
    config:
      mergeFragmentTypes: true
      scalars:
        ID: string
        DateTime: string
        URI: string
        HTML: string
        GitObjectID: string
